import type { Channel } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteChannelMutation } from '../../api/channels';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { showToast } from '../../components/common/Toast';
import { summarizeTarget } from '../../components/delivery/channel-display';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/error-message';
import { spacing } from '../../theme/tokens';

/** The chosen action starts once the menu is hidden, because iOS presents one modal at a time. */
type MenuState = 'closed' | 'open' | 'edit_chosen' | 'delete_chosen' | 'confirming_delete';

export function ChannelMenu({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [state, setState] = useState<MenuState>('closed');
  const [deleteChannel, deletion] = useDeleteChannelMutation();
  const name = t(`channels.type.${channel.type}`);
  const target = summarizeTarget(channel.type, channel.target);

  function startChosenAction(): void {
    if (state === 'delete_chosen') setState('confirming_delete');
    if (state !== 'edit_chosen') return;
    setState('closed');
    navigation.navigate('ChannelEdit', { siteId: channel.siteId, channelId: channel.id });
  }

  function closeConfirmation(): void {
    setState('closed');
    deletion.reset();
  }

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteChannel(channel.id);
    if (error) return;
    setState('closed');
    showToast('success', t('channels.delete.done'));
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color="caption"
        label={t('channels.menu.open', { name })}
        disabled={!isOnline}
        onPress={() => setState('open')}
        style={styles.button}
      />
      <BottomSheet
        isVisible={state === 'open'}
        title={name}
        message={target}
        onClose={() => setState('closed')}
        onHidden={startChosenAction}
      >
        <ListGroup>
          <ListRow
            icon="pencil-outline"
            title={t('channels.menu.edit')}
            onPress={() => setState('edit_chosen')}
          />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t('channels.menu.delete')}
            trailing={null}
            onPress={() => setState('delete_chosen')}
          />
        </ListGroup>
      </BottomSheet>
      <ConfirmSheet
        isDestructive
        isVisible={state === 'confirming_delete'}
        title={t('channels.delete.title')}
        message={t('channels.delete.message', { name, target })}
        confirmLabel={t('channels.delete.confirm')}
        isLoading={deletion.isLoading}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => void confirmDeletion()}
        onClose={closeConfirmation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.xs, marginHorizontal: -spacing.md },
});
