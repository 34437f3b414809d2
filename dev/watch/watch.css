.watch {
  box-sizing: border-box;
  align-self: center;
  width: 198px;
  height: 242px;
  padding: 10px;
  border-radius: 44px;
  background: #000;
  font:
    15px/1.25 Nunito_700Bold,
    sans-serif;
  text-align: center;
}

.watch strong {
  font-weight: normal;
}

.watch button {
  border: none;
  border-radius: 22px;
  background: #262a40;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.watch-log,
.watch-status {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.watch-log {
  justify-content: space-between;
}

.watch-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.watch-row span {
  padding: 4px 12px 0;
}

.watch-row button {
  width: 32px;
  height: 32px;
  font-size: 20px;
}

.watch .watch-save {
  height: 44px;
  background: linear-gradient(#e8c468, #cfa23c);
  color: #1a1505;
  font-size: 17px;
}

.watch-status {
  align-items: center;
  justify-content: center;
  gap: 4px;
  font-size: 17px;
}

.watch-status span {
  color: #aeb2c6;
  font:
    14px Nunito_500Medium,
    sans-serif;
}

.watch-status button {
  margin-top: 8px;
  padding: 7px 28px;
  font-size: 14px;
}
