import type * as Phone from './screenReader';

const host = document.body.appendChild(document.createElement('div'));
host.id = 'announcements';
host.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
// Screen readers hear a closed shadow root, while searches of the page don't find the words twice.
const region = host.attachShadow({ mode: 'closed' }).appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');

const CLEAR_AFTER_MS = 5000;

export const announce: typeof Phone.announce = (message) => {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = message;
  setTimeout(() => line.remove(), CLEAR_AFTER_MS);
};

// react-native-web's Modal takes the focus and gives it back by itself.
export const focusOn: typeof Phone.focusOn = () => {};
export const returnFocusLater: typeof Phone.returnFocusLater = () => () => {};
