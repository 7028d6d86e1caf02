* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 1000px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
svg {
  flex: none;
  width: 20px;
  height: 20px;
}
:focus-visible {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
}
header strong {
  display: block;
  line-height: 1.25;
}
footer {
  padding: 24px 0;
  color: var(--textSecondary);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}
.logo {
  flex: none;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  background: var(--surface);
  object-fit: contain;
}
.logo.initials {
  display: grid;
  place-items: center;
  background: var(--brandSurface);
  color: var(--accent);
  font-weight: 700;
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--surface);
  color: inherit;
}

.document,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.grow {
  flex: 1;
  min-width: 0;
}
.caption {
  color: var(--textSecondary);
  font-size: 0.75rem;
  font-weight: 500;
}
.secondary-text {
  color: var(--textSecondary);
  font-size: 0.875rem;
}
.multiline {
  white-space: pre-line;
}
.figure {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.summary {
  display: grid;
  gap: 8px;
  padding-top: 24px;
  text-align: center;
}
.summary h1 {
  color: var(--textSecondary);
  font-size: 0.9375rem;
  font-weight: 400;
  text-wrap: balance;
}
.amount {
  font-size: clamp(1.875rem, 10vw, 2.625rem);
  font-weight: 700;
  letter-spacing: -0.03em;
  line-height: 1.1;
  white-space: nowrap;
}
.day {
  font-size: clamp(1.5rem, 7.5vw, 2rem);
  font-weight: 700;
  letter-spacing: -0.025em;
  line-height: 1.15;
}
.time {
  margin-bottom: 12px;
  font-size: 1.125rem;
  font-weight: 600;
}
.summary .void {
  color: var(--textSecondary);
  text-decoration: line-through;
}
.badge {
  justify-self: center;
  margin-bottom: 12px;
  padding: 4px 10px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.notice {
  padding: 14px 16px;
  border-radius: 14px;
  font-size: 0.9375rem;
  text-align: left;
}
.neutral {
  background: var(--surfaceMuted);
  color: var(--textSecondary);
}
.success {
  background: var(--successSurface);
  color: var(--success);
}
.info {
  background: var(--infoSurface);
  color: var(--info);
}
.warning {
  background: var(--warningSurface);
  color: var(--warning);
}
.danger {
  background: var(--dangerSurface);
  color: var(--danger);
}

form,
details[open] {
  display: grid;
  gap: 8px;
}
details p {
  margin: 4px 0 12px;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  border: 0;
  border-radius: 14px;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover,
.icon-button:hover {
  filter: brightness(0.95);
}
.button:active,
.icon-button:active {
  opacity: 0.7;
}
.button.primary {
  background: var(--primary);
  color: var(--onPrimary);
}
.button.secondary {
  background: var(--surfaceMuted);
  color: var(--text);
}
summary::-webkit-details-marker {
  display: none;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 8px;
  margin-top: 8px;
}
label {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: left;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1.5px solid var(--textSecondary);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font:
    1rem Inter,
    system-ui,
    sans-serif;
}
details .field-error {
  margin: 0;
  color: var(--danger);
  font-size: 0.875rem;
  text-align: left;
}

.lines {
  margin: 12px 0;
  list-style: none;
  border-top: 1px solid var(--border);
}
.lines li {
  display: flex;
  align-items: center;
  gap: 4px 16px;
  padding: 12px 0;
  border-bottom: 1px solid var(--border);
}
/* A wide amount wraps below its description. */
.lines li:has(.figure) {
  flex-wrap: wrap;
  justify-content: flex-end;
}
.lines .grow {
  flex-basis: 9rem;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 3px 0;
  color: var(--textSecondary);
}
dt {
  flex: none;
}
dl .total {
  color: var(--text);
  font-size: 1.0625rem;
  font-weight: 700;
}
.copyable {
  margin-top: 8px;
}
.copyable div {
  display: block;
  position: relative;
  padding: 6px 60px 6px 0;
}
.copyable div + div {
  border-top: 1px solid var(--border);
}
.copyable dt {
  font-size: 0.875rem;
}
.copyable dd {
  color: var(--text);
  font-weight: 600;
}
.copyable span {
  -webkit-user-select: all;
  user-select: all;
}
.copyable button {
  position: absolute;
  inset: 0 -8px 0 auto;
  width: 64px;
  height: 100%;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-size: 0.875rem;
  cursor: pointer;
}
.copyable button:active {
  opacity: 0.7;
}
.attachments {
  margin-bottom: -12px;
}
.attachments li:last-child {
  border-bottom: 0;
}
.attachments .icon-button {
  background: var(--surfaceMuted);
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 440px;
  margin: 15vh auto 0;
  padding: 40px 24px;
  text-align: center;
}
.message.flush {
  max-width: none;
  margin: 0;
}
.narrow {
  max-width: 480px;
  margin: 0 auto;
}
.message h1 {
  font-size: 1.375rem;
  letter-spacing: -0.02em;
}
.message p {
  color: var(--textSecondary);
}
.message p + .button {
  margin-top: 12px;
}
.emblem {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--surfaceMuted);
}

.emblem svg {
  width: 28px;
  height: 28px;
}

@media (min-width: 800px) {
  body {
    padding: 48px 32px;
  }
  header {
    margin-bottom: 24px;
  }
  .card:not(.message) {
    padding: 28px;
  }
  .document {
    grid-template-columns: 380px minmax(0, 1fr);
    gap: 20px;
  }
  .stack {
    gap: 20px;
  }
}
