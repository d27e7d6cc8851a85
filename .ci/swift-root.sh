# The Debian 13 root that holds QuickJS and Swift 6, which Debian 12 does not package.

SWIFT_ROOT="${PACENOTE_CACHE_DIRECTORY:-/var/cache/pacenote}/swift-root"

# Runs a command in the root, with the working directory mounted at /mnt. The mounts are private to
# the command, so none outlives it.
run_in_swift_root() {
  unshare --mount bash -ec '
    mount -t proc proc "$0/proc"
    mount --bind . "$0/mnt"
    chroot "$0" env -i -C /mnt HOME=/root PATH=/usr/libexec/swift/bin:/usr/sbin:/usr/bin "$@"
  ' "$SWIFT_ROOT" "$@"
}
