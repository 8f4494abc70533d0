import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import type { IconName } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow, OptionRow } from '../../components/common/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appearanceChanged, selectAppearance, type Appearance } from '../../store/settings-slice';

const OPTIONS: { value: Appearance; icon: IconName }[] = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
];

export function AppearanceSetting(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title={t('account.appearance.title')}
        value={t(`account.appearance.${appearance}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('account.appearance.title')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <ListGroup>
          {OPTIONS.map(({ value, icon }) => (
            <OptionRow
              key={value}
              role="radio"
              icon={icon}
              title={t(`account.appearance.${value}`)}
              isSelected={value === appearance}
              onPress={() => dispatch(appearanceChanged(value))}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
