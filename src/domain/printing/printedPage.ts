export interface PrintedSection {
  heading: string;
  note?: string;
  /** `boxes` puts a box to tick before each line. */
  list?: 'plain' | 'numbers' | 'boxes';
  lines: readonly string[];
}

export interface PrintedPage {
  title: string;
  note?: string;
  sections: readonly PrintedSection[];
}

const STYLE = `
  @page { margin: 16mm }
  body { font: 18pt/1.35 -apple-system, Roboto, Arial, sans-serif; color: #000 }
  h1 { font-size: 28pt; margin: 0 0 6pt }
  h2 { font-size: 22pt; margin: 18pt 0 6pt; border-bottom: 1.5pt solid; break-after: avoid }
  p { margin: 0 0 6pt; break-after: avoid }
  li { margin: 0 0 6pt; break-inside: avoid }
  ol { margin: 0; padding-left: 1.6em }
  .plain { list-style: none; padding: 0 }
  .boxes { list-style: '\\2610  ' }`;

const tag = (name: string, text: string | undefined): string =>
  text ? `<${name}>${text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`)}</${name}>` : '';

function sectionHtml({ heading, note, list = 'plain', lines }: PrintedSection): string {
  return `${tag('h2', heading)}${tag('p', note)}<ol class="${list}">${lines.map((line) => tag('li', line)).join('')}</ol>`;
}

/** A page in large type. Everything given is text, never markup. */
export function printedPageHtml({ title, note, sections }: PrintedPage): string {
  const head = `<meta charset="utf-8">${tag('title', title)}<style>${STYLE}</style>`;
  const body = `${tag('h1', title)}${tag('p', note)}${sections.map(sectionHtml).join('')}`;
  return `<!doctype html><html lang="en"><head>${head}</head><body>${body}</body></html>`;
}
