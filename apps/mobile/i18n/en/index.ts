import { account } from './account';
import { auth } from './auth';
import { budget } from './budget';
import { common } from './common';
import { contracts } from './contracts';
import { dashboard } from './dashboard';
import { farms } from './farms';
import { imports } from './imports';
import { inputPrices } from './input-prices';
import { market } from './market';
import { overheads } from './overheads';
import { plans } from './plans';
import { rainfall } from './rainfall';
import { reports } from './reports';
import { reuse } from './reuse';
import { scenarios } from './scenarios';
import { seasons } from './seasons';
import { summary } from './summary';
import { sync } from './sync';
import { terms } from './terms';
import { validation } from './validation';
import { whatIf } from './what-if';

export const en = {
  account,
  auth,
  budget,
  common,
  contracts,
  dashboard,
  farms,
  imports,
  inputPrices,
  market,
  overheads,
  plans,
  rainfall,
  reports,
  reuse,
  scenarios,
  seasons,
  summary,
  sync,
  terms,
  validation,
  whatIf,
};
