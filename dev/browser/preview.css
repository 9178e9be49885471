.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9d6cf;
}
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: clip;
}
/* A phone draws no focus ring around a text field. */
.phone input,
.phone textarea {
  outline: none;
}
/* Inside display: none, FlashList measures every row as 0 high and renders them all. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
.splash {
  display: grid;
  flex: 1;
  place-items: center;
  background: #0a4352;
}
.scenarios {
  display: none;
}
@media (min-width: 760px) {
  .phone {
    border-radius: 44px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
  }
  .scenarios {
    display: flex;
    flex-direction: column;
    align-items: flex-start;
    gap: 6px;
    width: 280px;
    max-height: 90vh;
    overflow-y: auto;
    font: 14px system-ui;
  }
  .scenarios a {
    color: #0a4352;
  }
  .scenarios a[aria-current='true'] {
    font-weight: bold;
  }
}
