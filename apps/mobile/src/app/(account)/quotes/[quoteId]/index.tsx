export { QuoteScreen as default } from '../../../../features/quotes/quote-screen.tsx';
