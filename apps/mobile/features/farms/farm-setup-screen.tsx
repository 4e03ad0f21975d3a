import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SaveButton } from '@/components/forms/save-button';
import { LandscapeIllustration } from '@/components/landscape-illustration';
import { Page } from '@/components/page/page';
import { PageForm } from '@/components/page/page-form';
import { Text } from '@/components/text';
import { spacing } from '@/theme/tokens';
import { FarmInputs, useFarmForm } from './farm-form';

const openDashboard = () => router.dismissTo('/');

export function FarmSetupScreen() {
  const { t } = useTranslation();
  const { control, saveButtonProps } = useFarmForm(undefined, openDashboard);
  return (
    <Page
      isRoot
      title={t('farms.setup.title')}
      actions={<Button variant="text" label={t('farms.setup.skip')} onPress={openDashboard} />}
    >
      <PageForm footer={<SaveButton {...saveButtonProps} label={t('farms.setup.continue')} />}>
        <Card style={styles.card}>
          <LandscapeIllustration />
          <View style={styles.content}>
            <View style={styles.introduction}>
              <Text role="heading" variant="titleLarge">
                {t('farms.setup.heading')}
              </Text>
              <Text color="onSurfaceVariant">{t('farms.setup.message')}</Text>
            </View>
            <FarmInputs control={control} />
          </View>
        </Card>
      </PageForm>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.screenPadding },
  introduction: { gap: spacing.xs, marginBottom: spacing.xs },
});
