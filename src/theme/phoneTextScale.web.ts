import type * as Phone from './phoneTextScale';

const BROWSER_DEFAULT_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

/** The browser's font size setting, which sizes given in pixels would otherwise ignore. */
export const usePhoneTextScale: typeof Phone.usePhoneTextScale = () => scale;
