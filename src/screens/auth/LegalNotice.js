import { Trans } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { showError } from '../../components/overlays/Dialog';
import { Caption } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';

function createLink(url) {
  return (
    <Caption
      role="link"
      onPress={() => Linking.openURL(url).catch(showError)}
      style={styles.link}
    />
  );
}

export function LegalNotice() {
  const { termsUrl, privacyUrl } = useServices().config;
  return termsUrl && privacyUrl ? (
    <Caption align="center">
      <Trans
        i18nKey="auth.legalNotice"
        components={{
          terms: createLink(termsUrl),
          privacy: createLink(privacyUrl),
        }}
      />
    </Caption>
  ) : null;
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
