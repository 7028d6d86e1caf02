import { publishSite, requestPreviewUrl, uploadPhoto, writeDraft } from '../../../dev/testing/test-website.ts';
import type { PageState, PageStates } from './page-state.ts';
import { websiteAccentSchema, type WebsiteAccent, type WebsiteContent } from '@trade-service/domain';

const LONG_CONTENT = {
  headline: 'Plumbing, drainage and roofing for homes, shops and strata buildings all over the east',
  services: ['Backflow prevention device testing and annual certification', 'Taps', 'Waterproofing'],
  areas: ['Woolloomooloo and the Eastern Suburbs', 'Glebe'],
  isAddressShown: true,
} satisfies Partial<WebsiteContent>;

export const websiteStates: PageStates = {
  photos: {
    expectedText: 'Our work',
    async openPage(page, owner) {
      const photoFileIds = [await uploadPhoto(owner), await uploadPhoto(owner)];
      await page.goto(await publishSite(owner, { ...LONG_CONTENT, photoFileIds, hasContactForm: false }));
    },
  },
  ...Object.fromEntries(websiteAccentSchema.options.map((accent) => [`${accent}_invalid`, buildInvalidState(accent)])),
  unknown: { expectedText: 'Page not found', openPage: (page, { server }) => page.goto(`${server.url}/s/nobody`) },
};

export const thanksStates: PageStates = Object.fromEntries(
  websiteAccentSchema.options.map((accent) => [accent, buildThanksState(accent)]),
);

export const previewStates: PageStates = {
  open: {
    expectedText: 'Visitors see this once you publish',
    async openPage(page, owner) {
      await writeDraft(owner, LONG_CONTENT);
      await page.goto(await requestPreviewUrl(owner));
    },
  },
  expired: {
    expectedText: 'This preview has expired',
    openPage: (page, { server }) => page.goto(`${server.url}/site-preview/expired`),
  },
};

/** The whole page, with an open question and the form's errors. */
function buildInvalidState(accent: WebsiteAccent): PageState {
  return {
    expectedText: "Your enquiry hasn't been sent",
    async openPage(page, owner) {
      await page.goto(await publishSite(owner, { ...LONG_CONTENT, accent }));
      await page.getByLabel('Name').fill('Tess Wong');
      await page.getByRole('button', { name: 'Send enquiry' }).click();
      await page.getByRole('alert').waitFor();
      await page.getByText('How do I book?').click();
      await page.evaluate('scrollTo(0, 0)');
    },
  };
}

function buildThanksState(accent: WebsiteAccent): PageState {
  return {
    expectedText: 'Thanks, we have your enquiry',
    openPage: async (page, owner) => page.goto(`${await publishSite(owner, { accent })}/thanks`),
  };
}
