export { UnfinishedVisitsScreen as default } from '../../features/visits/unfinished-visits-screen.tsx';
