import * as Notifications from 'expo-notifications';

export const CHANNEL = 'fleet';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** The system's notifications. `raise` resolves to false if they are not allowed. */
export const systemNotifier = {
  async register() {
    // Android asks for the permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Alerts and reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  async raise({ id, title, body, link }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: { channelId: CHANNEL },
    });
    return true;
  },

  /** Also hears of the tap that started the app. */
  onOpen(openLink) {
    function follow(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      openLink(response.notification.request.content.data.link);
    }
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
};
