<network-security-config>
    <!-- A plant's server may use plain HTTP on its LAN, or a certificate from the plant's own authority.
         Android cannot limit either to a range of addresses. -->
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
