import type { ReactNode } from 'react';

import { setTextSize, useTextSize } from '@/hooks/textSize';
import { useWording } from '@/i18n';
import { TEXT_SIZES } from '@/theme/textSize';

import { OptionList } from './OptionRow';
import { Text } from './Text';

export function TextSizeChoice(): ReactNode {
  const t = useWording();
  const size = useTextSize();
  const options = TEXT_SIZES.map((value) => ({ value, label: t(`common.textSize.${value}`) }));
  return (
    <>
      <OptionList label={t('common.textSize.title')} options={options} value={size} onChange={setTextSize} />
      <Text variant="small" color="quiet">
        {t('common.textSize.hint')}
      </Text>
    </>
  );
}
