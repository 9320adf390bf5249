import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../../package.json';
import {
  AppText,
  Screen,
  ScreenScrollView,
  SectionLabel,
  SPACING,
  TabHeader,
} from '../../../shared/ui';
import { AboutCard } from '../components/AboutCard';
import { DataLinks } from '../components/DataLinks';
import { LanguageOptions } from '../components/LanguageOptions';

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('app.tabs.settings')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Section title={t('settings.language.title')}>
          <LanguageOptions />
        </Section>
        <Section title={t('settings.data.title')}>
          <DataLinks />
        </Section>
        <Section title={t('settings.about.title')}>
          <AboutCard />
        </Section>
        <AppText variant="caption" color="textMuted" style={styles.version}>
          {t('settings.about.version', { version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The tab bar below already clears the home bar.
  content: { gap: SPACING.screen, paddingBottom: SPACING.screen },
  section: { gap: 8 },
  version: { textAlign: 'center' },
});
