import type { EventCategory } from '../types/tip';

/** Regular expression sources, matched against the result of normalizeText. */
export interface Keywords {
  english: string[];
  japanese: string[];
}

interface CategoryKeywords {
  category: EventCategory;
  included: Keywords;
  /** Words that give an included keyword another meaning. */
  excluded: Keywords;
}

/** Titles about arranging, paying for or watching something, such as "Book flight". */
// prettier-ignore
export const NON_ATTENDANCE_KEYWORDS: Keywords = {
  english: [
    '^book', '^buy', '^call', '^confirm', '^draft', '^finish', '^order', '^pack', '^plan',
    '^schedule', '^send', '^study', '^write', 'booking', 'budget', 'cancel(?:l?ed)?', 'deadline',
    'debrief', 'due', 'expenses?', 'feedback', 'fees?', 'gifts?', 'insurance', 'invoice',
    'membership', 'packing', 'pay', 'payment', 'planning', 'policy', 'prep', 'preparation',
    'prepare', 'register', 'registration', 'renew(?:al)?', 'results?', 'review', 'rsvp',
    'sign up', 'tickets?', 'watch',
  ],
  japanese: [
    '予約', '手配', '準備', '計画', '精算', '申請', '申し?込', '支払', '振り?込', '会費', '月謝',
    '解約', '締め?切', '作成', '購入', '買[いう]', '保険', '中止', '延期', '欠席', 'キャンセル',
    '観戦', '視聴', '休館', '休講',
  ],
};

/** The first category that matches a title applies. */
// prettier-ignore
export const CATEGORY_KEYWORDS: CategoryKeywords[] = [
  {
    category: 'presentation',
    included: {
      english: [
        'presentations?', 'presenting', 'keynote', 'speech', 'interviews?', 'exams?', 'audition',
        '(?:client|investor|sales) pitch', 'pitch to', '(?:client|customer|product) demo',
        '(?:conference|lightning) talk', '(?:thesis|dissertation) defen[cs]e', 'driving test',
        'ielts', 'jlpt', 'toefl', 'toeic',
      ],
      japanese: [
        'プレゼン(?![トスツ])', '発表', '登壇', 'スピーチ', '面接', '試験', '受験', '入試', '検定',
        '英検', '(?:期末|中間)テスト', 'オーディション',
      ],
    },
    excluded: {
      english: [
        '(?:annual|breast|dental|eye|hearing|medical|pelvic|physical|skin|vet|vision) exams?',
        'speech therapy', 'slides', 'notes',
      ],
      japanese: [
        '(?:合格|合否|結果|当選|当落|決算)発表', '(?:単体|結合|総合|負荷|性能|臨床)試験',
        '試験(?:運用|導入|的)', '勉強', '対策', '資料',
      ],
    },
  },
  {
    category: 'travel',
    included: {
      english: [
        'flights?', 'fly(?:ing)? (?:to|home|back)', 'trip', 'travel(?:l?ing)? to', '^travel$',
        'travel day', '(?:business|work) travel', '(?:train|ferry) to', 'shinkansen',
        '(?:vacation|holiday) (?:in|to)',
      ],
      japanese: ['出張', '旅行', '帰省', 'フライト', '飛行機', '搭乗', '新幹線', '夜行バス'],
    },
    excluded: {
      english: ['(?:test|wine|in)[ -]flight', 'simulator', '(?:guilt|grocery|shopping) trip'],
      japanese: ['出張(?:所|報告|費|修理|買取|撮影)', '旅行(?:会社|代理店)', '修学旅行'],
    },
  },
  {
    category: 'exercise',
    included: {
      english: [
        'gym', 'workout', 'work out$', 'yoga', 'pilates', 'barre', 'zumba', 'crossfit', 'hiit', 'jog(?:ging)?',
        'swim(?:ming)?', 'climbing', 'bouldering', 'hike', 'hiking', 'cycling', 'bike ride',
        'tennis', 'badminton', 'marathon', 'parkrun', 'run(?:ning)? club', 'for a run',
        '(?:morning|evening|long|trail|tempo|\\d+ ?(?:k|km|miles?)) run', '^run \\d+ ?(?:k|km|miles?)',
        '^(?:run|running|exercise)(?=[^a-z\\d\\u3040-\\u9fff]*$)',
        '(?:spin|dance|ballet|boxing|fitness|exercise) class', '(?:personal|strength|weight) training',
        '(?:soccer|football|basketball|volleyball) (?:practice|training)',
      ],
      japanese: [
        'ジム(?![ァ-ー・])', 'ヨガ', 'ピラティス', '筋トレ', '(?<!プ)ランニング', 'ジョギング',
        'マラソン', '水泳', 'スイミング', 'ボルダリング', 'クライミング', '登山', 'ハイキング',
        'サイクリング', 'テニス', 'バドミントン', 'フットサル', 'パーソナルトレーニング',
      ],
    },
    excluded: {
      english: ['(?:price|rate|rent|tax) hike', '(?:movie|film|meeting|coding|study) marathon'],
      japanese: ['ランニング(?:コスト|費)', '(?:楽天|映画)マラソン'],
    },
  },
  {
    category: 'social',
    included: {
      english: [
        'party', 'drinks', 'happy hour', 'brunch', '(?:dinner|lunch|coffee) with', 'dinner at',
        '(?:anniversary|birthday|client|family|farewell|team|welcome) (?:dinner|lunch)',
        'date night', 'night out', 'wedding', '(?:baby|bridal) shower', 'housewarming', 'reunion',
        'get-together', 'karaoke', 'bbq', 'barbecue',
      ],
      japanese: [
        '(?:飲み|女子|食事|ランチ|歓迎|送別|歓送迎|忘年|新年|懇親|同窓|誕生日?)会', '会食',
        'と(?:ランチ|ごはん|ご飯|食事|飲み)', 'ディナー', '結婚式', '披露宴', 'パーティ',
        '(?<![ァ-ー])デート', 'カラオケ', 'バーベキュー',
      ],
    },
    excluded: {
      english: ['(?:first|third|3rd|working)[ -]party', 'wedding (?:anniversary|dress|planner|venue)'],
      japanese: ['サードパーティ', 'パーティ(?:ション|クル)', '結婚式場', '打ち?合わ?せ'],
    },
  },
];
