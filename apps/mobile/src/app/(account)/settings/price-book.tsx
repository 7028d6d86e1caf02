export { PriceBookScreen as default } from '../../../features/price-book/price-book-screen.tsx';
