import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { TEXT_SIZES, type TextSize } from '@/theme/textSize';

const storedSchema = z.object({ size: z.enum(TEXT_SIZES) });

/** Belongs to the device and not the account, so that it also holds on the sign-in screen. */
export const useTextSizeStore = create(
  persist<{ size: TextSize }>(() => ({ size: 'large' }), {
    name: 'text-size',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => storedSchema.safeParse(stored).data ?? current,
  }),
);
