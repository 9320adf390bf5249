import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../../../shared/domain/entities';
import { joinParts } from '../../../../shared/domain/joinParts';
import { splitLines } from '../../../../shared/domain/text';
import {
  AppText,
  Avatar,
  AvatarStack,
  SPACING,
  Touchable,
} from '../../../../shared/ui';

// Above any of these sizes the block starts collapsed, so the plan stays in view.
const MAX_COLLAPSED_LINE_COUNT = 3;
const MAX_COLLAPSED_TEXT_LENGTH = 160;
const MAX_COLLAPSED_ADDRESS_COUNT = 2;

function isLongContent({ description, responsibleEmails }: Project): boolean {
  return (
    description.length > MAX_COLLAPSED_TEXT_LENGTH ||
    splitLines(description.trim()).length > MAX_COLLAPSED_LINE_COUNT ||
    responsibleEmails.length > MAX_COLLAPSED_ADDRESS_COUNT
  );
}

interface PeopleProps {
  addresses: readonly string[];
  isCollapsed: boolean;
}

function People({ addresses, isCollapsed }: PeopleProps) {
  if (isCollapsed) {
    return (
      <View style={styles.person}>
        <AvatarStack addresses={addresses} />
        <AppText variant="secondary" numberOfLines={1} style={styles.address}>
          {joinParts(addresses)}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.people}>
      {addresses.map(address => (
        <View key={address} style={styles.person}>
          <Avatar address={address} />
          <AppText selectable variant="secondary" style={styles.address}>
            {address}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The description and the responsible people. */
export function ProjectAbout({ project }: { project: Project }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const description = project.description.trim();
  const addresses = project.responsibleEmails;
  const isCollapsible = isLongContent(project);
  const isCollapsed = isCollapsible && !isExpanded;
  if (description === '' && addresses.length === 0) {
    return null;
  }

  return (
    <View style={styles.block}>
      {description !== '' && (
        <AppText
          selectable={!isCollapsed}
          variant="secondary"
          color="textOnMuted"
          numberOfLines={isCollapsed ? MAX_COLLAPSED_LINE_COUNT : undefined}
        >
          {description}
        </AppText>
      )}
      {addresses.length > 0 && (
        <View role="group" aria-label={t('common.responsible')}>
          <People addresses={addresses} isCollapsed={isCollapsed} />
        </View>
      )}
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => {
            setIsExpanded(!isExpanded);
          }}
          style={styles.toggle}
        >
          <AppText variant="secondary" weight="semibold" color="primaryText">
            {t(
              isExpanded
                ? 'projects.detail.showLess'
                : 'projects.detail.showMore',
            )}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 8 },
  people: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    rowGap: 8,
  },
  person: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  address: { flexShrink: 1 },
  toggle: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -8,
  },
});
