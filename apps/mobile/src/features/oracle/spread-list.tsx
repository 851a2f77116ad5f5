import { formatSpreadSummary, SPREADS, type Spread } from '@fsf/lore/spreads';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useEntitlements, type Access } from '../../data/entitlements';
import { usePrices } from '../../data/products';
import { Icon } from '../../ui/icon';
import { CheckIcon, LockIcon } from '../../ui/icons';
import { LandscapeThumbnail } from '../../ui/landscape';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

function AccessLabel({ access, price }: { access: Access; price: string | undefined }) {
  if (access === 'unconfirmed') return null;
  return access === 'unlocked' ? (
    <Row gap="xs">
      <Icon icon={CheckIcon} color="wood" size={16} />
      <Text variant="strong" color="wood">
        Yours
      </Text>
    </Row>
  ) : (
    <Row gap="xs">
      <Icon icon={LockIcon} color="secondary" size={16} />
      <Text variant={price ? 'strong' : 'note'}>{price ?? 'Locked'}</Text>
    </Row>
  );
}

export function SpreadList() {
  const router = useRouter();
  const { getAccess } = useEntitlements();
  const prices = usePrices();
  const accesses = SPREADS.map(({ productId }) => getAccess(productId));
  const unlockedCount = accesses.filter((access) => access === 'unlocked').length;

  function openSpread({ id, productId }: Spread) {
    if (getAccess(productId) === 'locked')
      router.push({ pathname: '/paywall', params: { productId, spreadId: id } });
    else router.push(`/spreads/${id}`);
  }

  return (
    <Stack>
      <Row wrap justify="space-between" align="baseline" style={styles.header}>
        <Text variant="heading">Spreads</Text>
        {!accesses.includes('unconfirmed') && (
          <Text variant="note">{`${unlockedCount} of ${SPREADS.length} unlocked`}</Text>
        )}
      </Row>
      {SPREADS.map((spread, index) => (
        <ListRow
          key={spread.id}
          title={spread.topic}
          subtitle={formatSpreadSummary(spread)}
          leading={<LandscapeThumbnail number={spread.coverCardNumber} />}
          trailing={
            <AccessLabel access={getAccess(spread.productId)} price={prices?.[spread.productId]} />
          }
          hasDivider={index > 0}
          onPress={() => openSpread(spread)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs },
});
