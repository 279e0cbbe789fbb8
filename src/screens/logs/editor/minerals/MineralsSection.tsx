import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { useAccount } from '../../../../state/account';
import { RowList } from '../RowList';
import { useAddRow } from '../useAddRow';
import { MineralCard } from './MineralCard';

export function MineralsSection(): ReactElement {
  const { newId, profile } = useAccount();
  const add = useAddRow('minerals', 'mineral');
  return (
    <RowList
      section="minerals"
      RowCard={MineralCard}
      empty={<EmptyState icon="diamond-outline" title="No minerals yet" hint="Add what was mined, and how much." />}
      below={
        <Button
          variant="dashed"
          icon="add"
          label="Add mineral"
          onPress={() => add({ id: newId(), mineral: '', quantity: '', unit: profile.user().defaultUnit })}
        />
      }
    />
  );
}
