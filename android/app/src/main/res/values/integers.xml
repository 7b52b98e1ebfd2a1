<resources>
    <!-- Three hours. Revoking the exact-alarm permission removes the alarm without a broadcast, and this restores it. -->
    <integer name="widget_recovery_period_ms">10800000</integer>
</resources>
