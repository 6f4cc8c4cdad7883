import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setTextSize, useTextSize } from '@/hooks/textSize';
import { TEXT_SIZES } from '@/theme/textSize';

import { OptionList } from './OptionRow';
import { Text } from './Text';

export function TextSizeChoice(): ReactNode {
  const { t } = useTranslation();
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
