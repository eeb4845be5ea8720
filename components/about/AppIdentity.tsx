import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { version } from '@/package.json';

import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { Card } from '../ui/Card';

export function AppIdentity(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <BrandMark size={56} />
        <View>
          <AppText variant="title">Arcmile</AppText>
          <AppText variant="caption" color="textSecondary">
            Version {version}
          </AppText>
        </View>
      </View>
      <AppText variant="paragraph" color="textSecondary">
        Arcmile is not affiliated with or endorsed by any government agency.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
