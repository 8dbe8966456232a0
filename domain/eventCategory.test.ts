import { classifyEventTitle } from './eventCategory';

// prettier-ignore
describe.each([
  ['presentation', ['Quarterly presentation', 'JOB INTERVIEW', 'Ｆｉｎａｌ　ｅｘａｍ', '四半期プレゼン', 'ﾌﾟﾚｾﾞﾝ', '最終面接']],
  ['travel', ['Flight to Seoul', 'Business trip', 'ＴＲＡＶＥＬ', '大阪出張', '家族旅行']],
  ['exercise', ['Morning run', 'Run 🏃‍♀️', 'Run 5k', 'gym', 'Yoga class', 'ジム', 'ホットヨガ', '朝ランニング']],
  ['social', ['Birthday dinner', 'Drinks', 'Lunch with the team', '飲み会', '水族館デート', '新年会']],
  [null, [
    '', 'Run payroll', 'Dry run', 'Running late', 'Run 給与計算', 'Eye exam', 'Buy a present',
    'Book flight', 'Trip expenses', 'Third-party audit', 'Stripe integration', 'Price hike',
    'Work out the numbers', 'Speech therapy', 'Watch tennis', 'Interview prep', 'プレゼント選び',
    'アップデート', 'スプリントプランニング', 'ランニングコスト', '出張精算', '合格発表', '結合試験',
    'ジムニー点検', 'パーティション設置',
  ]],
])('%s', (expectedCategory, titles) => {
  it.each(titles)('is the category of "%s"', (title) => {
    expect(classifyEventTitle(title)).toBe(expectedCategory);
  });
});
