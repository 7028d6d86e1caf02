* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
html {
  scroll-padding-top: 76px;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
ul {
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
strong {
  font-weight: 600;
}
svg {
  flex: none;
  width: 20px;
  height: 20px;
}
img {
  display: block;
}
h1,
h2 {
  font-weight: 700;
  text-wrap: balance;
}
h1 {
  font-size: clamp(2.125rem, 1.3rem + 4.2vw, 4.25rem);
  letter-spacing: -0.035em;
  line-height: 1.05;
}
h1.long {
  font-size: clamp(1.75rem, 1.2rem + 2.6vw, 3rem);
  line-height: 1.1;
}
h2 {
  font-size: clamp(1.5rem, 1.15rem + 1.5vw, 2.375rem);
  letter-spacing: -0.025em;
  line-height: 1.15;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.dark :focus-visible {
  outline-color: var(--highlight);
}
@media (prefers-reduced-motion: no-preference) {
  html:not(:has(.refusal)) {
    scroll-behavior: smooth;
  }
  summary svg {
    transition: rotate 0.2s;
  }
  .gallery img {
    transition: scale 0.3s;
  }
}

.site {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}
main {
  flex: 1;
}
.container {
  max-width: 1184px;
  margin: 0 auto;
  padding: 0 20px;
}
.dark {
  background: var(--brand);
  color: var(--onBrand);
}
.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 10px 16px;
  background: var(--warningSurface);
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 54px;
  padding: 8px 24px;
  border: 0;
  border-radius: 14px;
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.button:hover,
.header-call:hover {
  filter: brightness(1.08);
}
.button:active,
.header-call:active {
  opacity: 0.75;
}
.button:disabled {
  cursor: not-allowed;
}
.highlight {
  background: var(--highlight);
  color: var(--text);
}
.translucent,
.header-call {
  background: color-mix(in srgb, var(--brand) 86%, white);
}
.solid {
  background: var(--primary);
  color: var(--onBrand);
}
.soft,
.icon-circle {
  background: var(--primarySurface);
  color: var(--primary);
}
.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
}

header {
  position: sticky;
  top: 0;
  z-index: 2;
}
header .container {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 72px;
  padding-block: 12px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  margin-right: auto;
  font-size: 1.0625rem;
  font-weight: 700;
  letter-spacing: -0.01em;
  line-height: 1.2;
}
.brand span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.brand svg {
  width: 28px;
  height: 28px;
  color: var(--highlight);
}
.brand img {
  flex: none;
  width: auto;
  max-width: 110px;
  height: 44px;
  border-radius: 10px;
  background: var(--surface);
  object-fit: contain;
}
nav,
.header-call span {
  display: none;
}
.header-call {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  height: 48px;
  padding: 0 14px;
  border-radius: 24px;
  font-weight: 600;
}

.hero {
  padding: 20px 0 32px;
  overflow: hidden;
}
.hero .container {
  position: relative;
  display: grid;
  gap: 28px;
}
.hero-text {
  position: relative;
  z-index: 1;
}
.overline {
  margin-bottom: 12px;
  color: var(--highlight);
  font-size: 0.9375rem;
  font-weight: 600;
}
.tagline {
  max-width: 32em;
  text-wrap: pretty;
  margin-top: 16px;
  color: var(--onBrandSecondary);
  font-size: clamp(1.0625rem, 1rem + 0.4vw, 1.3125rem);
  line-height: 1.4;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-top: 28px;
}
.actions .button {
  flex: 1 0 220px;
}
.registration {
  margin-top: 20px;
  color: var(--onBrandSecondary);
  font-size: 0.875rem;
}
.cover img {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 20px;
  background: color-mix(in srgb, var(--brand) 86%, white);
  object-fit: cover;
}
.emblem {
  position: absolute;
  top: 0;
  right: -48px;
  opacity: 0.08;
}
.emblem .disc svg {
  width: 220px;
  height: 220px;
  stroke-width: 1.25;
}
.emblem p {
  display: none;
}

section {
  padding: 40px 0;
}
section .container {
  display: grid;
  gap: 20px;
}
.sections section:nth-of-type(odd) {
  --card: var(--surface);
}
.sections section:nth-of-type(even) {
  --card: var(--background);
  background: var(--surface);
}

.services {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.25rem, 1fr));
  gap: 10px;
}
.services li {
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  font-weight: 600;
  line-height: 1.25;
}
.about {
  display: grid;
  gap: 16px;
  color: var(--textSecondary);
  font-size: clamp(1.0625rem, 1rem + 0.3vw, 1.25rem);
  white-space: pre-line;
}
.about p:first-child {
  color: var(--text);
}
.gallery {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 10px;
}
.gallery li {
  grid-column: span 3;
}
.gallery a {
  display: block;
  overflow: hidden;
  border-radius: 16px;
  background: var(--card);
}
.gallery img {
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}
.gallery a:hover img {
  scale: 1.03;
}
.areas {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  gap: 8px;
}
.areas li {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 10px 16px 10px 12px;
  border-radius: 24px;
  background: var(--card);
  font-weight: 500;
}
.areas svg {
  width: 18px;
  height: 18px;
  color: var(--primary);
}
.faqs {
  padding: 0 20px;
  border-radius: 16px;
  background: var(--card);
}
.faqs li + li {
  border-top: 1px solid var(--border);
}
summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 18px 0;
  font-weight: 600;
  line-height: 1.3;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary svg {
  color: var(--primary);
}
details[open] summary svg {
  rotate: 45deg;
}
details p {
  padding-bottom: 20px;
  color: var(--textSecondary);
  white-space: pre-line;
}

#contact {
  background: var(--primarySurface);
}
.contact-heading p {
  margin-top: 10px;
  color: var(--textSecondary);
  font-size: 1.0625rem;
}
.contact-details {
  display: grid;
  align-content: start;
  gap: 16px;
}
.contact-details li > * {
  display: flex;
  align-items: center;
  gap: 14px;
  line-height: 1.3;
}
.contact-details .icon-circle {
  width: 48px;
  height: 48px;
  background: var(--surface);
}
.contact-details small {
  display: block;
  color: var(--textSecondary);
  font-size: 0.875rem;
}
.contact-details strong {
  font-size: 1.0625rem;
}
.contact-details a:hover strong {
  text-decoration: underline;
}
form {
  display: grid;
  align-items: start;
  gap: 16px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
  scroll-margin-top: 16px;
}
.field {
  display: grid;
  gap: 6px;
}
label {
  font-size: 0.875rem;
  font-weight: 600;
}
input,
textarea {
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--textSecondary);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}
[aria-invalid] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}
.refusal {
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--dangerSurface);
  color: var(--danger);
  font-size: 0.9375rem;
}
.subject {
  display: none;
}
.note {
  color: var(--textSecondary);
  font-size: 0.8125rem;
  text-align: center;
}

.thanks {
  display: grid;
  gap: 10px;
  max-width: 460px;
  margin: 0 auto;
  padding: 12vh 20px 48px;
  text-align: center;
}
.thanks .icon-circle {
  justify-self: center;
  width: 80px;
  height: 80px;
  margin-bottom: 12px;
  background: var(--highlight);
  color: var(--text);
}
.thanks .icon-circle svg {
  width: 36px;
  height: 36px;
}
.thanks h1 {
  font-size: 1.875rem;
  line-height: 1.15;
}
.thanks p {
  margin-bottom: 16px;
  color: var(--textSecondary);
}

footer .container {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 24px;
  padding-block: 28px;
}
footer span {
  color: var(--onBrandSecondary);
  font-size: 0.875rem;
}

/* Two columns would split a long word such as "Waterproofing". */
@media (max-width: 359px) {
  .services {
    grid-template-columns: 1fr;
  }
  .services li {
    flex-direction: row;
    align-items: center;
    padding-block: 12px;
  }
}

@media (max-width: 599px) {
  .gallery li:first-child:nth-last-child(odd) {
    grid-column: span 6;
  }
}

@media (min-width: 600px) {
  .container {
    padding-inline: 32px;
  }
  .actions .button {
    flex: none;
  }
  .header-call {
    padding: 0 20px 0 16px;
  }
  .header-call span {
    display: inline;
  }
  .services {
    grid-template-columns: repeat(3, 1fr);
  }
  /* Rows of three, after as many rows of two as it takes to leave no gap. */
  .gallery li {
    grid-column: span 2;
  }
  .gallery:has(li:first-child:nth-last-child(3n + 2)) li:nth-child(-n + 2),
  .gallery:has(li:first-child:nth-last-child(3n + 1)) li:nth-child(-n + 4) {
    grid-column: span 3;
  }
  form {
    grid-template-columns: 1fr 1fr;
    padding: 32px;
  }
  form > :not(.phone, .email) {
    grid-column: 1 / -1;
  }
}

@media (min-width: 900px) {
  header .container {
    gap: 32px;
    min-height: 76px;
  }
  .brand {
    font-size: 1.25rem;
  }
  .hero {
    padding: 48px 0 88px;
  }
  .hero .container {
    grid-template-columns: 1.15fr 1fr;
    align-items: center;
    gap: 56px;
  }
  .overline {
    margin-bottom: 18px;
    font-size: 1.0625rem;
  }
  .tagline {
    margin-top: 22px;
  }
  .actions {
    margin-top: 36px;
  }
  .cover img {
    aspect-ratio: 8 / 7;
    border-radius: 28px;
  }
  .emblem {
    position: relative;
    right: 0;
    display: grid;
    place-items: center;
    width: min(100%, 460px);
    aspect-ratio: 1;
    margin-left: auto;
    border-radius: 50%;
    background: radial-gradient(closest-side, #ffffff1a 72%, #ffffff0d 72.3%);
    opacity: 1;
  }
  .disc {
    display: grid;
    place-items: center;
    width: 46%;
    aspect-ratio: 1;
    border-radius: 50%;
    background: var(--highlight);
    color: var(--brand);
  }
  .emblem .disc svg {
    width: 50%;
    height: 50%;
    stroke-width: 1.5;
  }
  .emblem p {
    position: absolute;
    display: flex;
    align-items: center;
    gap: 8px;
    max-width: 56%;
    padding: 12px 18px 12px 14px;
    border-radius: 14px;
    background: var(--surface);
    box-shadow: 0 12px 32px #0003;
    color: var(--text);
    font-weight: 600;
  }
  .emblem p span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .emblem p svg {
    color: var(--primary);
  }
  .emblem p:nth-of-type(1) {
    top: 13%;
    left: 0;
  }
  .emblem p:nth-of-type(2) {
    top: 62%;
    right: -2%;
  }
  .emblem p:nth-of-type(3) {
    top: 80%;
    left: 6%;
  }

  section {
    padding: 80px 0;
  }
  section .container {
    grid-template-columns: 1fr 2fr;
    align-items: start;
    gap: 32px 56px;
  }
  #services .container,
  #photos .container {
    grid-template-columns: 1fr;
  }
  .services,
  .gallery {
    gap: 16px;
  }
  .services li {
    flex-direction: row;
    align-items: center;
    gap: 16px;
    padding: 24px;
    font-size: 1.125rem;
  }
  .services .icon-circle {
    width: 44px;
    height: 44px;
  }
  .faqs {
    padding: 4px 28px;
  }
  summary {
    padding: 22px 0;
    font-size: 1.0625rem;
  }
  #contact .container:has(form) {
    grid-template-rows: auto 1fr;
  }
  #contact .container:not(:has(form)) .contact-details {
    grid-template-columns: 1fr 1fr;
  }
  form {
    grid-row: 1 / 3;
    grid-column: 2;
  }
}

@media (min-width: 1100px) {
  nav {
    display: flex;
    flex: none;
    gap: 4px;
    color: var(--onBrandSecondary);
    font-size: 0.9375rem;
    font-weight: 500;
  }
  nav a {
    padding: 12px;
  }
  nav a:hover {
    color: var(--onBrand);
  }
}
