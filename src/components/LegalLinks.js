import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { TextButton } from './Button';
import { showError } from './overlays/Dialog';
import { Row } from './Stack';

/** Links to the terms and the privacy policy that the build settings name. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useServices().config;
  const links = [
    { label: t('plan.terms'), url: termsUrl },
    { label: t('plan.privacy'), url: privacyUrl },
  ].filter(link => link.url);
  return (
    <Row canWrap gap="xl" style={styles.links}>
      {links.map(({ label, url }) => (
        <TextButton
          key={label}
          role="link"
          label={label}
          onPress={() => Linking.openURL(url).catch(showError)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
});
