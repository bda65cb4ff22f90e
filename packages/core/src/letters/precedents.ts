export interface Precedent {
  caseName: string;
  citation: string;
  court: 'supremeCourt' | 'delhiHighCourt' | 'jharkhandHighCourt';
  year: number;
}

function createPrecedent(
  court: Precedent['court'],
  year: number,
  caseName: string,
  citation: string,
): Precedent {
  return { caseName, citation, court, year };
}

/**
 * The decisions that letters cite, by the id of their guide article. Each is confirmed, did not
 * favour the authority, has not been doubted since, has no known appeal with an unknown outcome, and
 * does not rest on the former s.8(1)(j).
 */
export const PRECEDENTS = {
  'bhagat-singh-v-cic': createPrecedent(
    'delhiHighCourt',
    2007,
    'Bhagat Singh v. Chief Information Commissioner',
    '146 (2008) DLT 385',
  ),
  'cbse-v-aditya-bandopadhyay': createPrecedent(
    'supremeCourt',
    2011,
    'Central Board of Secondary Education v. Aditya Bandopadhyay',
    '(2011) 8 SCC 497',
  ),
  'common-cause-v-high-court-of-allahabad': createPrecedent(
    'supremeCourt',
    2018,
    'Common Cause v. High Court of Allahabad',
    'Writ Petition (Civil) No. 194 of 2012',
  ),
  'dav-college-trust-v-director-of-public-instructions': createPrecedent(
    'supremeCourt',
    2019,
    'D.A.V. College Trust and Management Society v. Director of Public Instructions',
    '(2019) 9 SCC 185',
  ),
  'dcp-v-dk-sharma': createPrecedent(
    'delhiHighCourt',
    2010,
    'Deputy Commissioner of Police v. D.K. Sharma',
    'W.P.(C) No. 12428 of 2009',
  ),
  'ferani-hotels-v-state-information-commissioner': createPrecedent(
    'supremeCourt',
    2018,
    'Ferani Hotels Pvt. Ltd. v. State Information Commissioner, Greater Mumbai',
    'Civil Appeal Nos. 9064-9065 of 2018',
  ),
  'jp-agrawal-v-union-of-india': createPrecedent(
    'delhiHighCourt',
    2011,
    'J.P. Agrawal v. Union of India',
    'W.P.(C) No. 7232 of 2009',
  ),
  'mcd-v-rk-jain': createPrecedent(
    'delhiHighCourt',
    2010,
    'Municipal Corporation of Delhi v. R.K. Jain',
    'W.P.(C) No. 14120 of 2009',
  ),
  'mujibur-rehman-v-cic': createPrecedent(
    'delhiHighCourt',
    2009,
    'Mujibur Rehman v. Central Information Commission',
    'W.P.(C) No. 3845 of 2007',
  ),
  'state-of-jharkhand-v-navin-kumar-sinha': createPrecedent(
    'jharkhandHighCourt',
    2007,
    'State of Jharkhand v. Navin Kumar Sinha',
    'AIR 2008 Jharkhand 19',
  ),
  'union-of-india-v-vishwas-bhamburkar': createPrecedent(
    'delhiHighCourt',
    2013,
    'Union of India v. Vishwas Bhamburkar',
    'W.P.(C) No. 3660 of 2012',
  ),
  'yashwant-sinha-v-cbi': createPrecedent(
    'supremeCourt',
    2019,
    'Yashwant Sinha v. Central Bureau of Investigation',
    '(2019) 6 SCC 1',
  ),
};

export type PrecedentId = keyof typeof PRECEDENTS;
