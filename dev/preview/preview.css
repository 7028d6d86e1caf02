/* Frames the app at a phone's width in a desktop window, and styles the stand-ins for system UI. */

html {
  background: light-dark(#dcdcd6, #000);
  color-scheme: light dark;
}
body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

.preview-toast,
.preview-dialog,
.preview-picker {
  box-sizing: border-box;
  border: 0;
  background: light-dark(#fff, #2a3734);
  color: light-dark(#12201d, #eef3f1);
  font:
    15px/20px Inter_500Medium,
    system-ui,
    sans-serif;
}
.preview-toast {
  max-width: min(90vw, 380px);
  margin-top: 12px;
  padding: 12px 20px;
  border-radius: 24px;
  box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
  text-align: center;
  pointer-events: none;
}
.preview-toast.error {
  color: light-dark(#b3261e, #ffa79e);
}

.preview-dialog {
  width: 300px;
  padding: 20px 20px 8px;
  border-radius: 20px;
  text-align: right;
}
.preview-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}
.preview-dialog h2,
.preview-dialog p {
  margin: 0 0 8px;
  text-align: left;
}
.preview-dialog h2 {
  font:
    17px/22px Inter_600SemiBold,
    system-ui,
    sans-serif;
}
.preview-dialog button {
  min-height: 48px;
  margin-left: 8px;
  border: 0;
  outline: 0;
  background: none;
  color: light-dark(#0b5a4c, #63d3b6);
  font: inherit;
  cursor: pointer;
}
.preview-dialog button.destructive {
  color: light-dark(#b3261e, #ffa79e);
}

.preview-picker {
  width: 100%;
  padding: 20px;
  border-radius: 16px;
  background: light-dark(#fff, #17211f);
  font-size: 20px;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring around a text field, and gives its sheets no padding and rounder corners. */
#root input,
#root textarea,
[aria-modal] input,
[aria-modal] textarea {
  outline: none;
}
[data-testid='expo-ui-bottom-sheet'] {
  padding-inline: 0 !important;
  border-radius: 24px 24px 0 0 !important;
}
