import * as auth from "./locales/auth";
import * as autoPlan from "./locales/autoPlan";
import * as common from "./locales/common";
import * as contracts from "./locales/contracts";
import * as importing from "./locales/importing";
import * as jobs from "./locales/jobs";
import * as map from "./locales/map";
import * as media from "./locales/media";
import * as myDay from "./locales/myDay";
import * as planning from "./locales/planning";
import * as report from "./locales/report";
import * as review from "./locales/review";
import * as scanner from "./locales/scanner";
import * as settings from "./locales/settings";
import * as sync from "./locales/sync";
import * as team from "./locales/team";

export const NAMESPACES = {
  common,
  auth,
  settings,
  sync,
  myDay,
  report,
  scanner,
  media,
  planning,
  autoPlan,
  jobs,
  map,
  review,
  contracts,
  importing,
  team,
};

export type Namespace = keyof typeof NAMESPACES;

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Name in Namespace]: (typeof NAMESPACES)[Name]["en"] };
  }
}
