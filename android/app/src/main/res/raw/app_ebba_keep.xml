<!-- Notifee resolves the icon by name, so resource shrinking finds no reference to it.
     The file name has a prefix because Metro generates raw/keep.xml in a release build. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
