export const en = {
  map: 'Road map',
  compass: 'Compass: turn the map north up',
  car: 'Your position',
  pin: 'Chosen place',
  credit: '© OpenStreetMap contributors',
  undrawable:
    'This device can’t draw the map, but search and guidance still work. Updating its system or web view may help.',
};

export const zh: typeof en = {
  map: '道路地圖',
  compass: '指北針：將地圖轉為北方朝上',
  car: '目前位置',
  pin: '所選地點',
  credit: '© OpenStreetMap 貢獻者',
  undrawable: '這部裝置無法顯示地圖，但仍可搜尋與導航。更新系統或 WebView 可能有幫助。',
};
