import { useQuery } from "@tanstack/react-query";
import { usePlatformServices } from "@/lib/platform/platform-services";
import type { NotificationPermissionStatus } from "@/lib/platform/push-service";

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  status: NotificationPermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the status again whenever the app returns to the foreground, such as from the phone's settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notificationPermission } = usePlatformServices();
  const { data: status, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: notificationPermission.getStatus,
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await notificationPermission.requestPermission();
    await refetch();
  }

  return { status, requestPermission };
}
