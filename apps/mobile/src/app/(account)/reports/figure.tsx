export { FigureScreen as default } from '../../../features/reports/figure-screen.tsx';
