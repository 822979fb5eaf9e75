import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export type ToastTone = "success" | "danger" | "neutral";

interface Toast {
  message: string;
  tone: ToastTone;
  expiresAtMs: number;
}

const DURATION_MS_BY_TONE: Record<ToastTone, number> = { success: 4000, neutral: 5000, danger: 7000 };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: ToastTone = "success"): void {
  useToastStore.setState({ toast: { message, tone, expiresAtMs: Date.now() + DURATION_MS_BY_TONE[tone] } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
