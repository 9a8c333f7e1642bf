export { switchWorkspace, useBrand, useCreator, useMe, useSide } from './account';
export { accountPaths, type Side } from './paths';
