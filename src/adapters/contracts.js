// What each adapter and its fake provide. These types are documentation: no tool checks them.
// A numeric time is in epoch milliseconds. A promise rejects when its device call fails.

/**
 * @typedef {object} Adapters
 * @property {AlarmReadiness} alarmReadiness
 * @property {AlarmScheduler} alarmScheduler
 * @property {AppLifecycle} appLifecycle
 * @property {AudioPlayer} audioPlayer
 * @property {BackgroundTask} backgroundTask
 * @property {CalendarChanges} calendarChanges
 * @property {CalendarSource} calendarSource
 * @property {Clock} clock
 * @property {DeviceLocale} deviceLocale
 * @property {IdGenerator} idGenerator
 * @property {KeyValueStorage} keyValueStorage
 * @property {LinkOpener} linkOpener
 * @property {LockScreen} lockScreen
 * @property {Logger} logger
 * @property {Notifier} notifier
 * @property {ReminderSource} reminderSource
 * @property {SharedText} sharedText
 * @property {ShareSheet} shareSheet
 * @property {SoundFiles} soundFiles
 * @property {SplashScreen} splashScreen
 * @property {SystemInfo} systemInfo
 *
 * @typedef {() => void} Unsubscribe
 */

/**
 * @typedef {object} Trigger One fire time of an alarm in the system. See domain/triggers/payload.js.
 * @property {string} id The alarm's `systemAlarmId`. Each new fire time has a new id.
 * @property {string} alarmId
 * @property {number} fireAt
 * @property {?number} previousFireAt For a snooze, the `fireAt` of the trigger that was snoozed.
 * @property {string} title
 * @property {?string} link
 *
 * @typedef {{ kind: 'system' | 'imported', fileName: string }} SoundReference
 * @typedef {Trigger & { body: ?string, sound: SoundReference }} TriggerRequest
 *
 * @typedef {object} Action A press on an alert's button. One press can be reported more than once.
 * @property {'stop' | 'open' | 'snooze'} kind
 * @property {Trigger} trigger
 * @property {number} pressedAt
 * @property {string} [actionId] Set on the results of `getPendingActions`.
 * @property {string} [link] For Open in the app, a link other than the alarm's.
 * @property {number} [snoozeUntil] For Snooze in the app, a time other than the default.
 * @property {{ id: string, fireAt: number }} [nextTrigger] Set when the snooze is already registered.
 *
 * @typedef {{ type: 'delivered', trigger: Trigger }} DeliveredEvent Not sent by AlarmKit, nor by an
 *   iOS notification while the app is inactive.
 * @typedef {{ type: 'pressed', trigger: Trigger }} PressedEvent A press on a notification's body.
 * @typedef {{ type: 'action', action: Action }} ActionEvent
 * @typedef {{ type: 'changed' }} ChangedEvent Triggers, pending actions or the permission changed.
 * @typedef {DeliveredEvent | PressedEvent | ActionEvent | ChangedEvent} SchedulerEvent
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} AlarmPermission
 */

/**
 * @typedef {object} AlarmScheduler
 * @property {number} triggerLimit The most pending triggers to register, or Infinity.
 * @property {boolean} [ringsUntilSilenced] True if the system does not end a timed-out alert itself.
 * @property {() => Promise<AlarmPermission>} getPermission
 * @property {() => Promise<AlarmPermission>} requestPermission Prompts only when 'undetermined'.
 * @property {() => Promise<void>} openPermissionSettings
 * @property {() => Promise<Array<Trigger & { isDelivered: boolean }>>} listTriggers After an Android
 *   force-stop it also lists pending triggers that will not fire until they are registered again.
 *   A delivered trigger stays listed after a swipe, until it is silenced or its press is stored, but
 *   not after the system has ended its alert, as a reboot does.
 * @property {(trigger: TriggerRequest) => Promise<void>} ringNow Delivers an overdue trigger at once
 *   and replaces a pending one with its id. Does nothing if that id is ringing.
 * @property {(action: Action) => Promise<void>} storeAction Appends to the pending actions.
 * @property {(trigger: TriggerRequest) => Promise<void>} registerTrigger `fireAt` must be in the
 *   future. Replaces a trigger with the same id. Rejects with code 'LIMIT_REACHED' at the system limit.
 * @property {(triggerId: string) => Promise<void>} cancelTrigger Removes a pending trigger, if any.
 * @property {(triggerId: string) => Promise<void>} silenceAlert Ends a delivered trigger's alert, if any.
 * @property {() => Promise<Action[]>} getPendingActions Presses that native code stored, oldest first.
 * @property {(actionIds: string[]) => Promise<void>} acknowledgeActions Deletes stored presses.
 * @property {(handler: (event: SchedulerEvent) => Promise<unknown>) => Unsubscribe} subscribe The
 *   system may end a background process once the promise of `handler` resolves.
 */

/**
 * @typedef {'fullScreen' | 'alarmVolume' | 'batteryRestriction' | 'hibernation'
 *   | 'doNotDisturb' | 'xiaomiPermissions' | 'notificationSound'} ReadinessCheckId
 *
 * @typedef {object} AlarmReadiness System settings, other than the permission, that affect ringing.
 * @property {{ ringsInSilentMode: boolean, showsFullScreen: boolean }} capabilities
 * @property {() => Promise<Array<{ id: ReadinessCheckId, isOk: boolean }>>} getChecks
 * @property {(checkId: ReadinessCheckId) => Promise<void>} openSettings
 */

/**
 * @typedef {object} DeviceCalendar
 * @property {string} id
 * @property {string} title
 * @property {?string} color `#rrggbb`.
 * @property {?string} accountName
 * @property {boolean} isVisible When false, Android returns none of the calendar's events.
 *
 * @typedef {object} DeviceEvent A one-off event, or one occurrence of a series.
 * @property {string} id For an occurrence, the result of `createOccurrenceId`, which a move keeps.
 * @property {?string} stableId The account's id of the event, which outlives the row behind `id`.
 *   For an occurrence, a result of `createOccurrenceId` too. Null for most local events.
 * @property {string} calendarId
 * @property {?string} title
 * @property {string} startDate An ISO instant, or `YYYY-MM-DD` when `isAllDay`.
 * @property {string} endDate In the format of `startDate`. Inclusive when `isAllDay`.
 * @property {boolean} isAllDay
 * @property {?string} url
 * @property {?string} location
 * @property {?string} notes Plain text or HTML.
 * @property {boolean} isUnanswered True for an invitation to which the user has not replied.
 * @property {Array<{ relativeOffset: number }>} alarms The event's alerts, in minutes after its start
 *   (negative before it). An all-day event's start counts as ALL_DAY_ALERT_HOUR.
 *
 * @typedef {{ id: string, calendarId: string, isUnreadable: true }} UnreadableEvent An event that
 *   exists but has a date that cannot be parsed. For an occurrence, `id` is that of its series.
 *
 * @typedef {object} DeviceReminder
 * @property {string} id
 * @property {?string} title
 * @property {string} dueDate An ISO instant.
 * @property {?string} url
 * @property {?string} notes
 * @property {false} completed
 *
 * @typedef {'granted' | 'undetermined' | 'denied' | 'blocked'} SourcePermission The system prompts
 *   again after 'denied'. Only the system's settings change 'blocked'.
 */

/**
 * @typedef {object} CalendarSource Read-only. It omits cancelled and declined events.
 * @property {() => Promise<SourcePermission>} getPermission
 * @property {() => Promise<SourcePermission>} requestPermission
 * @property {() => Promise<DeviceCalendar[]>} getCalendars
 * @property {(query: { calendarIds: string[], startAt: number, endAt: number, timeZone: string })
 *   => Promise<Array<DeviceEvent | UnreadableEvent>>} getEvents The events that overlap the
 *   inclusive range.
 * @property {(query: { id: string, calendarId: string, timeZone: string })
 *   => Promise<DeviceEvent | UnreadableEvent | null>} getEventById A one-off event at any date.
 *   Null for an occurrence.
 *
 * @typedef {object} CalendarChanges Silent on Android, where a change runs the BackgroundTask.
 * @property {(handler: () => Promise<unknown>) => Unsubscribe} subscribe Calls `handler` when events
 *   or reminders change while the app runs. One change can be reported several times.
 *
 * @typedef {object} ReminderSource Call its methods only when `isAvailable` is true.
 * @property {boolean} isAvailable False on Android, which has no system reminders.
 * @property {() => Promise<SourcePermission>} getPermission
 * @property {() => Promise<SourcePermission>} requestPermission
 * @property {() => Promise<DeviceReminder[]>} getReminders The incomplete ones with a due date.
 */

/**
 * @typedef {object} AudioPlayer Plays previews. Both promises reject when `uri` cannot be decoded.
 * @property {(uri: string) => Promise<number>} readDuration In seconds.
 * @property {(uri: string) => Promise<void>} play Resolves when the sound ends, is stopped or is
 *   replaced by another call.
 * @property {() => void} stop
 *
 * @typedef {{ uri: string, name: ?string, mimeType: ?string, sizeBytes: ?number }} PickedFile
 *
 * @typedef {object} SoundFiles `stageFile` and `storeFile` can reject with code 'DISK_FULL'.
 * @property {boolean} canDecodeCaf
 * @property {() => Promise<?PickedFile>} pickFile Null when the user cancels.
 * @property {(file: { pickedUri: string, id: string, format: string })
 *   => Promise<{ uri: string, sizeBytes: number }>} stageFile Copies the picked file to a temporary
 *   directory, where the player can decode it.
 * @property {(file: { id: string, format: string }) => Promise<string>} storeFile Puts the staged
 *   file in the directory from which the system plays alarm sounds. Resolves to its file name.
 * @property {() => Promise<void>} clearStagedFiles
 * @property {() => Promise<string[]>} listFileNames The stored files.
 * @property {(fileName: string) => Promise<void>} removeFile Resolves for a missing file too.
 * @property {(sound: SoundReference) => string} getUri A URI for the AudioPlayer.
 */

/**
 * @typedef {object} AppLifecycle
 * @property {() => boolean} isActive
 * @property {(listener: (isActive: boolean) => unknown) => Unsubscribe} subscribe
 * @property {() => Promise<void>} openAppSettings
 *
 * @typedef {object} BackgroundTask
 * @property {(handler: () => Promise<unknown>) => Unsubscribe} subscribe The system runs `handler`
 *   at most every 15 minutes, and on Android also after a calendar change, a reboot and an update.
 *   It may end the process once the promise resolves.
 *
 * @typedef {object} Clock
 * @property {() => number} getTime
 * @property {() => Promise<void>} yieldToEventLoop Lets waiting work run, also in the background.
 * @property {(listener: () => unknown) => Unsubscribe} subscribe Calls `listener` every second.
 *
 * @typedef {object} DeviceLocale
 * @property {() => { timeZone: string, uses24HourClock: boolean, languageTag: string }} read
 *
 * @typedef {object} IdGenerator
 * @property {() => string} createId A unique id.
 *
 * @typedef {object} KeyValueStorage Writes to several keys are not atomic.
 * @property {() => Promise<Array<[string, string]>>} getAllEntries
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 *
 * @typedef {object} LinkOpener
 * @property {(url: string) => Promise<unknown>} openLink Rejects when no app can open `url`.
 *
 * @typedef {object} LockScreen Android's alert over the lock screen. On iOS both methods do nothing.
 * @property {() => Promise<boolean>} requestUnlock False when the phone stays locked.
 * @property {() => Promise<void>} closeAlert
 *
 * @typedef {object} SharedText Text for a new alarm, from a share, `onthedot://new?text=…` or Siri.
 * @property {(handler: (text: string) => unknown) => Unsubscribe} subscribe Delivers each text once,
 *   also one that launched the app. `text` can be empty, and has at most 200,000 characters.
 *
 * @typedef {object} SplashScreen
 * @property {() => Promise<void>} hide
 */

/**
 * @typedef {{ id: string, title: string, body: string }} Notice Replaces one with the same id.
 *
 * @typedef {object} Notifier Ordinary notifications, which do not ring.
 * @property {(notice: Notice) => Promise<void>} showNotice
 * @property {(notice: Notice & { fireAt: number }) => Promise<void>} scheduleNotice
 * @property {(id: string) => Promise<void>} cancelNotice Removes a scheduled notice, if any.
 */

/**
 * @typedef {object} Logger A bounded log that persists across processes. See docs/diagnostics.md.
 * @property {(eventName: string, details?: object) => void} log Never throws. `details` holds ids,
 *   numbers, codes and errors, and never a title, notes or a link.
 * @property {() => Promise<{ events: string[], triggers: string[] }>} readLogs Oldest entry first.
 *
 * @typedef {object} ShareSheet
 * @property {(content: { title: string, text: string }) => Promise<void>} shareText Resolves when
 *   the user cancels too.
 *
 * @typedef {object} SystemInfo
 * @property {() => { osName: string, osVersion: string, deviceModel: string }} read
 */

// An export makes this file a module, so that editors resolve `import('./contracts').Name`.
export {};
