<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="WidgetRoot" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:layoutDirection">ltr</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">14dp</item>
    </style>

    <!-- The children supply the other half of the padding, so that a highlighted row extends past the text. -->
    <style name="WidgetRoot.List">
        <item name="android:padding">7dp</item>
    </style>

    <style name="WidgetPreview" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:padding">4dp</item>
        <item name="android:scaleType">fitCenter</item>
    </style>

    <style name="WidgetText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fallbackLineSpacing" tools:targetApi="28">false</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Heading">
        <item name="android:textColor">@color/accent</item>
        <item name="android:textSize">11.5sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Detail">
        <item name="android:textSize">11.5sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Bold">
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Bold.Time">
        <item name="android:fontFeatureSettings">tnum</item>
    </style>

    <style name="WidgetText.Small">
        <item name="android:layout_width">match_parent</item>
        <item name="android:gravity">center</item>
        <item name="android:textSize">10sp</item>
    </style>

    <style name="WidgetText.Tag">
        <item name="android:background">@drawable/widget_accent_pill</item>
        <item name="android:paddingBottom">1dp</item>
        <item name="android:paddingEnd">6dp</item>
        <item name="android:paddingStart">6dp</item>
        <item name="android:paddingTop">1dp</item>
        <item name="android:textColor">@color/on_accent</item>
        <item name="android:textSize">10sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetColumn" parent="">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_marginEnd">1dp</item>
        <item name="android:layout_marginStart">1dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:orientation">vertical</item>
    </style>

    <style name="WidgetText.Weekday">
        <item name="android:layout_width">match_parent</item>
        <item name="android:gravity">center</item>
        <item name="android:paddingBottom">3dp</item>
        <item name="android:paddingTop">3dp</item>
        <item name="android:textSize">11sp</item>
    </style>

    <style name="BoardText" parent="WidgetText.Bold">
        <item name="android:textColor">@color/board_highlight</item>
        <item name="android:textSize">@dimen/widget_board_text</item>
    </style>

    <style name="BoardText.Caption">
        <item name="android:textAllCaps">true</item>
        <item name="android:textColor">@color/board_text_secondary</item>
        <item name="android:textSize">@dimen/widget_board_caption</item>
    </style>
</resources>
