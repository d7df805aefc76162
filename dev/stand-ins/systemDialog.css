.system-dialog {
  box-sizing: border-box;
  padding: 22px 16px 16px;
  border: 1px solid light-dark(#0000000f, #ffffff1a);
  border-radius: 32px;
  outline: none;
  background: light-dark(#f7f7f9, #232326);
  box-shadow: 0 20px 60px #0006;
  color: light-dark(#000, #fff);
  font-family: -apple-system, Inter_400Regular, system-ui, sans-serif;
}
.system-dialog::backdrop {
  background: #0007;
}
.system-dialog.alert {
  width: 300px;
}
.system-dialog.sheet {
  width: 374px;
  max-width: calc(100vw - 16px);
  margin-bottom: 8px;
}
.system-dialog h2 {
  margin: 0 8px 8px;
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}
.system-dialog p {
  margin: 0 8px 20px;
  color: light-dark(#4a4a50, #c4c4cb);
  font-size: 15px;
  line-height: 20px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.system-dialog div {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
}
.system-dialog.sheet div {
  flex-flow: column;
}
.system-dialog button {
  flex: 1 0 auto;
  min-width: calc(50% - 4px);
  max-width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#e4e4e8, #38383c);
  color: inherit;
  cursor: pointer;
  font: inherit;
  font-size: 16px;
  font-weight: 500;
}
.system-dialog button:active {
  opacity: 0.7;
}
.system-dialog button.preferred {
  background: #0a6cdb;
  color: #fff;
  font-weight: 600;
}
.system-dialog button.destructive {
  color: light-dark(#c00012, #ff8a82);
  font-weight: 600;
}
