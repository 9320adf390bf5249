import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import type { Tone } from './theme/colors';
import { SPACING } from './theme/tokens';
import type { SheetController } from './useSheet';

export interface ConfirmationAction {
  label: string;
  variant: ButtonVariant;
  onPress: () => void;
}

export interface ConfirmationContent extends PropsWithChildren {
  title: string;
  message: string;
  actions: readonly ConfirmationAction[];
  icon?: LucideIcon;
  tone?: Tone;
  cancelLabel?: string;
}

/** A question and its answers, as the content of a sheet. */
export function Confirmation({
  title,
  message,
  actions,
  icon = Trash,
  tone = 'danger',
  cancelLabel,
  children,
  onCancel,
}: ConfirmationContent & { onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.content}>
      <IconTile icon={icon} tone={tone} size={48} />
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </View>
      {children}
      {actions.map(action => (
        <Button key={action.label} {...action} />
      ))}
      <Button
        variant="plain"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}

interface ConfirmationSheetProps extends ConfirmationContent {
  controller: SheetController;
  onCancelled?: () => void;
}

/** The chosen action, or `onCancelled`, runs once after the sheet has closed. */
export function ConfirmationSheet({
  controller,
  actions,
  onCancelled,
  ...content
}: ConfirmationSheetProps) {
  function cancel() {
    controller.close(onCancelled);
  }

  return (
    <Sheet
      controller={controller}
      title={content.title}
      isTitleHidden
      onRequestClose={cancel}
    >
      <Confirmation
        {...content}
        actions={actions.map(action => ({
          ...action,
          onPress: () => {
            controller.close(action.onPress);
          },
        }))}
        onCancel={cancel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap },
  text: { gap: 6, marginBottom: 4 },
});
