import { expect, test } from 'vitest';
import { parseReceiptText, type ReceiptDetails } from './parse-receipt-text.ts';

/** `text` holds a receipt's lines, separated by "|". */
function parseText(text: string): ReceiptDetails {
  return parseReceiptText(text.split('|'));
}

test.for([
  {
    name: 'cash tendered is not the total',
    text: 'PIPE & VALVE CO|TAX INVOICE|03/02/27 10:14|COPPER 15MM 44.00|ELBOW X4 26.40|TOTAL $70.40|CASH $100.00|CHANGE $29.60|GST INCLUDED IN TOTAL $6.40',
    expected: { supplier: 'PIPE & VALVE CO', date: '2027-02-03', amountCents: 7040, gstCents: 640 },
  },
  {
    name: 'amounts on their own lines',
    text: 'Tax Invoice|Northside Electrical Supply|Date: 9 Jan 2027|Subtotal|1,120.00|GST|112.00|Total inc GST|1,232.00',
    expected: { supplier: 'Northside Electrical Supply', date: '2027-01-09', amountCents: 123_200, gstCents: 11_200 },
  },
  {
    name: 'a column of labels, then a column of amounts',
    text: 'Timber Yard|ABN 51 824 753 556|11-01-2027|Pine 90x45|Screws|TOTAL|GST|CASH|CHANGE|61.20|18.00|79.20|7.20|100.00|20.80|Thank you',
    expected: { supplier: 'Timber Yard', date: '2027-01-11', amountCents: 7920, gstCents: 720 },
  },
  {
    name: 'each amount before its label',
    text: 'Timber Yard|4.40|GST|48.40|TOTAL|50.00|CASH|1.60|CHANGE',
    expected: { supplier: 'Timber Yard', amountCents: 4840, gstCents: 440 },
  },
  {
    name: 'a fuel docket with litres and a price per litre',
    text: 'Welcome to Harbour Fuel|12 King St Newtown|Pump 4 Diesel|48.21 L @ 1.899 $/L|Sale Total $91.55|Total includes GST of $8.32|EFTPOS $91.55|07JAN27 06:52',
    expected: { supplier: 'Harbour Fuel', date: '2027-01-07', amountCents: 9155, gstCents: 832 },
  },
  {
    name: 'a supermarket receipt that is partly GST-free',
    text: '*** TAX INVOICE ***|Corner Grocer|Milk 2L 5.00|*Gloves 22.00|Total for 2 items: $27.00|You saved $3.00|GST incl $2.00|2027-01-05',
    expected: { supplier: 'Corner Grocer', date: '2027-01-05', amountCents: 2700, gstCents: 200 },
  },
  {
    name: 'an account invoice with a due date and a total before GST',
    text: 'Émile Glazing Pty Ltd - Tax Invoice|Invoice date|4th January 2027|Due date|3rd February 2027|Total 500.00|GST 10% 50.00|Amount due AUD 550.00',
    expected: { supplier: 'Émile Glazing Pty Ltd', date: '2027-01-04', amountCents: 55_000, gstCents: 5000 },
  },
])('parseReceiptText reads $name', ({ text, expected }) => {
  expect(parseText(text)).toStrictEqual(expected);
});

test.for([
  { name: 'no text', text: '' },
  { name: 'noise', text: '~~ ## 8|#%l 1|0O0' },
])('parseReceiptText returns nothing for $name', ({ text }) => {
  expect(parseText(text)).toStrictEqual({});
});

test.for([
  { name: 'a misread O', text: 'T0TAL 33.00', amountCents: 3300, gstCents: undefined },
  { name: 'a decimal comma', text: 'TOTAL 33,00|G.S.T. 3,00', amountCents: 3300, gstCents: 300 },
  { name: 'dot leaders', text: 'Total.......33.00', amountCents: 3300, gstCents: undefined },
  { name: 'a stated GST of zero', text: 'TOTAL 40.00|GST 0.00', amountCents: 4000, gstCents: 0 },
  {
    name: 'a total repeated on the card slip',
    text: 'TOTAL 33.00|TOTAL AUD $33.00',
    amountCents: 3300,
    gstCents: undefined,
  },
  {
    name: 'a balance after a deposit',
    text: 'Total 330.00|Deposit 100.00|Balance due 230.00',
    amountCents: 33_000,
    gstCents: undefined,
  },
  { name: 'GST labelled like a total', text: 'TOTAL 70.40|TOTAL INCL GST 6.40', amountCents: 7040, gstCents: 640 },
  { name: 'total savings', text: 'TOTAL 33.00|TOTAL SAVINGS 9.00', amountCents: 3300, gstCents: undefined },
])('the amounts are read with $name', ({ text, amountCents, gstCents }) => {
  const details = parseText(text);

  expect([details.amountCents, details.gstCents]).toEqual([amountCents, gstCents]);
});

test.for([
  { name: 'two different totals', text: 'TOTAL 33.00|TOTAL 35.00' },
  { name: 'a total that excludes its GST', text: 'Total 100.00|GST 10.00' },
  { name: 'no total', text: 'Copper pipe 44.00|Elbow 4.00' },
  { name: 'a subtotal only', text: 'Subtotal 44.00' },
  { name: 'a refund', text: 'TOTAL -70.40|GST -6.40' },
  { name: 'a refund with a trailing minus', text: 'Pipe 70.40|TOTAL 70.40-|GST 6.40' },
  { name: 'US dollars', text: 'Total USD 22.00|Tax 2.00' },
  { name: 'a total over the limit', text: 'TOTAL 10,000,000.01' },
  { name: 'a space inside the total', text: 'TOTAL 1 232.00' },
  { name: 'a letter inside the total', text: 'TOTAL 1O4.50' },
  { name: 'a misread thousands separator', text: 'TOTAL 1.232.00' },
  { name: 'columns that are partly GST-free', text: 'Gloves|Milk|TOTAL|GST|22.00|5.00|27.00|2.00' },
  { name: 'columns in which the change is 1/11 of the cash', text: 'TOTAL|GST|CASH|CHANGE|50.00|4.55|55.00|5.00' },
  { name: 'a label whose amount was not recognised', text: 'TOTAL|CASH|100.00' },
  { name: 'Total as a column heading', text: 'Description|Qty|Total|44.00|26.40|70.40' },
])('no amount is suggested for $name', ({ text }) => {
  const { amountCents, gstCents } = parseText(text);

  expect([amountCents, gstCents]).toEqual([undefined, undefined]);
});

test.for([
  { text: '9.1.27', date: '2027-01-09' },
  { text: 'Jan 9, 2027', date: '2027-01-09' },
  { text: '09-Sep-26 14:02', date: '2026-09-09' },
  { text: 'Date: 09/01/2027 Due: 08/02/2027', date: '2027-01-09' },
  { text: '09/01/27|Return by 08/02/27', date: '2027-01-09' },
  { text: '09/01/27 10:14|09/01/27 10:15', date: '2027-01-09' },
  { text: '31/02/27', date: undefined },
  { text: '01/13/27', date: undefined },
  { text: 'Due 08/02/27', date: undefined },
  { text: '09/01/27|10/01/27', date: undefined },
  { text: 'Invoice date|Due date|09/01/27|08/02/27', date: undefined },
  { text: 'Part 10-11-12-13', date: undefined },
  { text: '9 Jan 10:14', date: undefined },
])('the date of "$text" is $date', ({ text, date }) => {
  expect(parseText(text).date).toBe(date);
});

test.for([
  { text: 'CUSTOMER COPY|7-Eleven', supplier: '7-Eleven' },
  { text: 'Welcome to|Harbour Fuel', supplier: 'Harbour Fuel' },
  { text: 'Thank you for shopping at|Corner Grocer', supplier: 'Corner Grocer' },
  { text: 'Total Plumbing Supplies', supplier: 'Total Plumbing Supplies' },
  { text: 'TAX INVOICE|14 Kent St|Newtown', supplier: undefined },
  { text: 'TAX INVOICE|Bill to|Harbour Plumbing', supplier: undefined },
  { text: 'ABN 51 824 753 556|Copper pipe', supplier: undefined },
])('the supplier of "$text" is $supplier', ({ text, supplier }) => {
  expect(parseText(text).supplier).toBe(supplier);
});
