import { useTextSizeStore } from '@/stores/textSize';
import type { TextSize } from '@/theme/textSize';

export function useTextSize(): TextSize {
  return useTextSizeStore((state) => state.size);
}

export function setTextSize(size: TextSize): void {
  useTextSizeStore.setState({ size });
}
