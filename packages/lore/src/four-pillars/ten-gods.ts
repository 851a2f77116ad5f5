import type { TenGod } from '@fsf/metaphysics';

export const TEN_GOD_LORE: Record<TenGod, { name: string; characters: string; theme: string }> = {
  friend: { name: 'Friend', characters: '比肩', theme: 'equals and self-reliance' },
  robWealth: { name: 'Rob Wealth', characters: '劫财', theme: 'rivals and sharing' },
  eatingGod: { name: 'Eating God', characters: '食神', theme: 'craft and enjoyment' },
  hurtingOfficer: { name: 'Hurting Officer', characters: '伤官', theme: 'wit and speaking out' },
  indirectWealth: { name: 'Indirect Wealth', characters: '偏财', theme: 'ventures and generosity' },
  directWealth: { name: 'Direct Wealth', characters: '正财', theme: 'steady work and thrift' },
  sevenKillings: { name: 'Seven Killings', characters: '七杀', theme: 'challenge and courage' },
  directOfficer: { name: 'Direct Officer', characters: '正官', theme: 'duty and good standing' },
  indirectResource: {
    name: 'Indirect Resource',
    characters: '偏印',
    theme: 'intuition and unusual study',
  },
  directResource: {
    name: 'Direct Resource',
    characters: '正印',
    theme: 'learning and being cared for',
  },
};
