import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { LanguageSwitch } from '@/features/language/language-switch';
import { SignInForm } from './sign-in-form';
import { WelcomePage } from './welcome-page';

export function SignInScreen() {
  const { t, i18n } = useTranslation();

  function renderLinks(getEmail: () => string) {
    const openForm = (pathname: string) => router.navigate({ pathname, params: { email: getEmail() } });
    return (
      <>
        <Button variant="outlined" label={t('auth.signUp.title')} onPress={() => openForm('/sign-up')} />
        <Button variant="text" label={t('auth.recover.title')} onPress={() => openForm('/recover-account')} />
      </>
    );
  }

  return (
    <WelcomePage
      title={t('auth.signIn.title')}
      message={t('auth.signIn.message')}
      headerAction={<LanguageSwitch isCompact onChange={(language) => void i18n.changeLanguage(language)} />}
    >
      <SignInForm renderLinks={renderLinks} />
    </WelcomePage>
  );
}
