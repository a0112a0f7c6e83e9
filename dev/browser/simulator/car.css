#car {
  position: fixed;
  z-index: 10002;
  right: 12px;
  bottom: 12px;
  width: 800px;
  height: 480px;
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 22px;
  color: #fff;
  font: 600 20px system-ui;
}
#unplug {
  position: fixed;
  z-index: 10002;
  right: 36px;
  bottom: 512px;
}
#car :is(nav, article) {
  position: absolute;
  display: flex;
  gap: 8px;
}
#car article {
  flex-direction: column;
  padding: 16px;
  border-radius: 16px;
  background: #2563eb;
}
#car h2 {
  margin: 0;
  font-size: 38px;
}
#car footer {
  padding-top: 8px;
  border-top: 1px solid #fff6;
}
#car button {
  padding: 16px 20px;
  border: 0;
  border-radius: 16px;
  background: #1e293bee;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
#car .bar {
  top: 12px;
  right: 12px;
}
#car .side {
  right: 12px;
  bottom: 12px;
  flex-direction: column;
}
#car .step {
  top: 12px;
  left: 12px;
  width: 230px;
}
#car .alert {
  bottom: 12px;
  left: 12px;
  width: 420px;
}
#car .urgent {
  background: #dc2626;
}
#car .list {
  inset: 0;
  overflow-y: auto;
  border-radius: 0;
  background: #0f172a;
}
