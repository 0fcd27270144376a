import { Linking } from 'react-native';
import { useStrings } from '../i18n';
import { Row, toast } from '../ui';
import { strings } from './strings';

export function Credit({ name, terms, url }: { name: string; terms: string; url: string }) {
  const t = useStrings(strings);
  const open = () => void Linking.openURL(url).catch(() => toast(t.cannotOpen));
  return <Row role="link" icon="open-outline" title={name} subtitle={terms} onPress={open} />;
}
