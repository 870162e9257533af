.page {
  --page: light-dark(#dde0ea, #181a22);
  --card: light-dark(#ffffff, #232732);
  --input: light-dark(#eff1f6, #14161d);
  --separator: light-dark(#e3e5ec, #343949);
  --secondary-text: light-dark(#555b6c, #9ca2b4);
  --accent: light-dark(#3450e0, #93a4ff);
  --accent-fill: #3d58e8;
  --accent-tint: light-dark(#e9edff, #2a3363);

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 32px;
  overflow: auto;
  padding: 16px;
  background: var(--page);
  color: light-dark(#12141c, #f2f3f7);
  font:
    14px/20px Inter_400Regular,
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 44px;
  box-shadow:
    0 0 0 6px light-dark(#12141c, #454a5a),
    0 24px 60px rgb(14 16 21 / 25%);
}

.panel {
  display: grid;
  flex: none;
  align-content: start;
  gap: 16px;
  width: 320px;
  height: min(844px, 100%);
  overflow-y: auto;
  scroll-padding-top: 112px;
  scrollbar-width: thin;
}
