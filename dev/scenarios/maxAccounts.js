import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { buildLimit } from "../standIns/usageScripts";

// Provider, name (30 code points, the maximum), 5-hour value, weekly value.
const ACCOUNT_ROWS = [
  ["claude", "Platform Engineering Workspace", 28, 40],
  ["claude", "Platform Engineering Workgroup", 100, 100],
  [
    "claude",
    "東京本社研究開発部門の機械学習基盤チーム共有アカウント第二号",
    9,
    62,
  ],
  ["chatgpt", "🚀 Weekend side projects 🎨🎸🌱🧪📚🎮", 82, 2],
  ["chatgpt", "WWWWWWWWWWMMMMMMMMMMWWWWWWWWWW", 0, 33],
  ["chatgpt", "Platform Engineering Workspace", 47, 71],
  ["gemini", "Université de Genève – Société", 55, 93],
  [
    "gemini",
    "北京人工智能研究院自然语言处理实验室多模态大模型项目共享账号",
    35,
    10,
  ],
  ["gemini", "Übersetzungsbüro für Südeuropa", 73, 86],
];

export const buildMaxAccountsScenario = (now) => ({
  settings: { refillNotify: true, loginNotify: true },
  accounts: ACCOUNT_ROWS.map(([provider, name, fiveLeft, weekLeft], index) => ({
    provider,
    name,
    favorite: index % 3 === 0,
    isRecurring: true,
    usage: {
      five: buildLimit(fiveLeft, now + (index + 1) * 31 * MINUTE_MS),
      week: buildLimit(weekLeft, now + (index + 1) * 17 * HOUR_MS),
    },
  })),
});
