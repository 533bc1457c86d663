export const en = {
  map: 'Road map',
  compass: 'Compass: turn the map north up',
  car: 'Your position',
  pin: 'Chosen place',
  credit: '© OpenStreetMap contributors',
};

export const zh: typeof en = {
  map: '道路地圖',
  compass: '指北針：將地圖轉為北方朝上',
  car: '目前位置',
  pin: '所選地點',
  credit: '© OpenStreetMap 貢獻者',
};
