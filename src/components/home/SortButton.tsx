import { useState } from 'react';

import { SORT_ORDERS } from '../../domain/settings';
import { useLocale, useSettings } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';

export function SortButton() {
  const { t } = useLocale();
  const sortOrder = useSettings((settings) => settings.sortOrder);
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="swap-vertical" label={t('home.sort')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('home.sort')}
          values={SORT_ORDERS}
          selectedValue={sortOrder}
          getOption={(value) => ({
            icon: value === 'date' ? 'calendar-outline' : 'reorder-two',
            label: t(`home.sortOrders.${value}.label`),
            description: t(`home.sortOrders.${value}.description`),
          })}
          onSelect={(value) => updateSettings({ sortOrder: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
