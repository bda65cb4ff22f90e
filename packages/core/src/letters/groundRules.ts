import type { AppealGround } from './appealGrounds';
import type { PrecedentId } from './precedents';

interface GroundRule {
  section: string;
  /** Supports the last sentence of the ground's wording. */
  precedentId?: PrecedentId;
}

export const GROUND_RULES: Record<AppealGround, GroundRule> = {
  noReply: { section: '7(2)' },
  '8(1)(a)': { section: '8(1)(a)', precedentId: 'yashwant-sinha-v-cbi' },
  '8(1)(b)': { section: '8(1)(b)', precedentId: 'mcd-v-rk-jain' },
  '8(1)(c)': { section: '8(1)(c)' },
  '8(1)(d)': { section: '8(1)(d)', precedentId: 'state-of-jharkhand-v-navin-kumar-sinha' },
  '8(1)(e)': { section: '8(1)(e)', precedentId: 'cbse-v-aditya-bandopadhyay' },
  '8(1)(f)': { section: '8(1)(f)' },
  '8(1)(g)': { section: '8(1)(g)' },
  '8(1)(h)': { section: '8(1)(h)', precedentId: 'bhagat-singh-v-cic' },
  '8(1)(i)': { section: '8(1)(i)' },
  // The decisions on this clause interpret words that were removed on 13 November 2025.
  '8(1)(j)': { section: '8(1)(j)' },
  '9': { section: '9', precedentId: 'ferani-hotels-v-state-information-commissioner' },
  '11': { section: '11' },
  // Both decisions on this section were appealed, and neither outcome is known.
  '24': { section: '24' },
  '7(9)': { section: '7(9)' },
  notInformation: { section: '2(f)' },
  notTraceable: { section: '2(j)', precedentId: 'union-of-india-v-vishwas-bhamburkar' },
  notPublicAuthority: {
    section: '2(h)',
    precedentId: 'dav-college-trust-v-director-of-public-instructions',
  },
  reasonsDemanded: { section: '6(2)', precedentId: 'common-cause-v-high-court-of-allahabad' },
  noReason: { section: '7(8)', precedentId: 'dcp-v-dk-sharma' },
  refused: { section: '7(8)' },
  incomplete: { section: '7(1)', precedentId: 'mujibur-rehman-v-cic' },
  unanswered: { section: '7(2)', precedentId: 'jp-agrawal-v-union-of-india' },
  fee: { section: '7(5)' },
};
