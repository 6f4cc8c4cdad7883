import type { HostInstance } from 'react-native';

let control: HostInstance | null = null;

export function rememberPressed(pressed: HostInstance | null): void {
  control = pressed;
}

export function lastPressed(): HostInstance | null {
  return control;
}
