export { EditQuoteScreen as default } from '../../../../features/quotes/quote-screen.tsx';
