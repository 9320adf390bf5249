import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Idea } from '../../../shared/domain/entities';
import { useDateFormatter } from '../../../shared/i18n';
import { AppText, Avatar, CardGroup, Icon, SPACING } from '../../../shared/ui';

interface PropertyRowProps extends PropsWithChildren {
  icon: LucideIcon;
  label: string;
}

function PropertyRow({ icon, label, children }: PropertyRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.pair}>
        <Icon icon={icon} size={18} color="textMuted" />
        <AppText variant="secondary" color="textMuted" style={styles.text}>
          {label}
        </AppText>
      </View>
      <View style={styles.values}>{children}</View>
    </View>
  );
}

export function IdeaProperties({ idea }: { idea: Idea }) {
  const { t } = useTranslation();
  const { formatTimestamp, formatDate } = useDateFormatter();
  return (
    <CardGroup>
      {idea.responsibleEmails.length > 0 && (
        <PropertyRow icon={Users} label={t('common.responsible')}>
          {idea.responsibleEmails.map(address => (
            <View key={address} style={styles.pair}>
              <Avatar address={address} />
              <AppText selectable variant="secondary" style={styles.text}>
                {address}
              </AppText>
            </View>
          ))}
        </PropertyRow>
      )}
      <PropertyRow icon={CalendarPlus} label={t('ideas.detail.created')}>
        <AppText variant="secondary">
          {formatTimestamp(idea.createdAt, formatDate)}
        </AppText>
      </PropertyRow>
      <PropertyRow icon={Clock} label={t('ideas.detail.edited')}>
        <AppText variant="secondary">
          {formatTimestamp(idea.updatedAt, formatDate)}
        </AppText>
      </PropertyRow>
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  // The values move below the label when both do not fit on one line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SPACING.card,
    paddingVertical: 14,
  },
  pair: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 24 },
  values: { justifyContent: 'center', gap: 8, minHeight: 24, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
