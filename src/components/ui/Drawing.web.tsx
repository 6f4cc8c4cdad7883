import type * as Phone from './Drawing';

export const Drawing: typeof Phone.Drawing = ({ svg, size }) => (
  <div aria-hidden style={{ flex: 'none', width: size, height: size }} dangerouslySetInnerHTML={{ __html: svg }} />
);
