import '@/services/crashReportsAtLaunch';
import '@/services/interpretedSchemas';
// A background launch opens no screen, so its task must be defined here.
import '@/stores/support/replyCheck';
import 'expo-router/entry';
